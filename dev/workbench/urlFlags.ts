/** Reloads the page with a URL option added or removed. */
export function reloadWithFlag(name: string, isSet: boolean): void {
  const query = new URLSearchParams(window.location.search);
  if (isSet) {
    query.set(name, '');
  } else {
    query.delete(name);
  }
  window.location.search = query.toString();
}
