export const SWITCHES = {
  rotated: 'Rotated',
  airplane: 'Airplane mode',
  cameraDenied: 'Camera denied',
  libraryDenied: 'Library denied',
  diskFull: 'Disk full',
  cannotText: 'No texting',
};

export type Switch = keyof typeof SWITCHES;

/** A switch is on while localStorage holds "on" at this key. */
export function switchKey(name: Switch): string {
  return `sayslip-dev.${name}`;
}

export function isOn(name: Switch): boolean {
  return localStorage.getItem(switchKey(name)) === 'on';
}

export function setSwitch(name: Switch, on: boolean): void {
  localStorage.setItem(switchKey(name), on ? 'on' : 'off');
  // The browser tells only the other windows.
  dispatchEvent(new Event('storage'));
}

export function watchSwitches(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
