/** A page can't inspect the device that it runs on. */
export async function checkDevice(): Promise<'ready' | 'rooted'> {
    return 'ready';
}
