export const moveFocus = (control: HTMLElement) => control.focus({ preventScroll: true });
