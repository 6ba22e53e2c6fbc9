// Styles for the browser, which would otherwise lay out and paint the whole reply again for each token.

/** For one part of a reply: its layout and picture are reused and, under `SKIPPING`, left out while off screen. */
export const SEALED = {
    contain: 'content',
    contentVisibility: 'var(--off-screen, visible)' as 'auto',
    containIntrinsicHeight: 'auto 40px',
} as const;

/** For a reply while it streams. Its parts were drawn as they arrived, so the browser remembers their sizes. */
export const SKIPPING: object = { '--off-screen': 'auto' };

/** For a long column of parts: block layout places each once, where a flex box measures them all. */
export const STACKED = { display: 'block' } as const;
