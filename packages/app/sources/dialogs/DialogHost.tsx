/** Phones use the system's alerts, so there is nothing to draw; see the web twin. */
export function DialogHost(): null {
    return null;
}
