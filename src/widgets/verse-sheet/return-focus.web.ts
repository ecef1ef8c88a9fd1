export const returnFocus = (control: HTMLElement) => control.focus({ preventScroll: true });
