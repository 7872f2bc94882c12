/**
 * A device keeps the layout of a covered screen. React Navigation's web build sets `display: none`,
 * where a virtualized list measures rows of no height and mounts all of them.
 */
export function keepLayoutOfCoveredScreens(): void {
  const style = document.createElement('style');
  style.textContent = `
    #root div[style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
