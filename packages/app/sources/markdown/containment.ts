// Styles for the browser, which would otherwise lay out and paint the whole reply again for each token.

/** For one part of a reply: its layout and picture are reused. */
export const SEALED = { contain: 'content' } as const;

/** For a large part, which under `SKIPPING` is left out while off screen. The browser checks each at every frame. */
export const SKIPPABLE = {
    ...SEALED,
    contentVisibility: 'var(--off-screen, visible)' as 'auto',
    containIntrinsicHeight: 'auto 40px',
} as const;

/** For a reply while it streams. Its parts were drawn as they arrived, so the browser remembers their sizes. */
export const SKIPPING: object = { '--off-screen': 'auto' };

/** For a long column of parts: block layout places each once, where a flex box measures them all. */
export const STACKED = { display: 'block' } as const;

/** For a finished block, which is left out whole with its batch. */
export const NOT_SKIPPING: object = { '--off-screen': 'visible' };
