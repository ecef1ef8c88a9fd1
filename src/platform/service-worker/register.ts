// Only the production build's page loads this script.
window.addEventListener('load', () => {
  // Some private windows have no service workers. The app then runs while it is online.
  void navigator.serviceWorker?.register('/service-worker.js', { updateViaCache: 'none' });
});
