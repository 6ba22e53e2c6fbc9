import { type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { strings } from '@/strings';
import { type FollowingScrollProps, isNearingStart, keepsFollowing } from './following';

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'hidden auto' } as const;

/** A resize observer runs before the browser paints, so the end of a growing reply never slips out of view. */
export function FollowingScroll({
    ref,
    firstRowKey,
    onFollowingChange,
    onNearStart,
    children,
}: FollowingScrollProps): ReactElement {
    const scroller = useRef<HTMLDivElement>(null);
    const state = useRef({ isFollowing: true, offset: 0, height: 0 });

    function track(): void {
        if (!scroller.current?.clientHeight) return;
        const { scrollTop: offset, scrollHeight, clientHeight } = scroller.current;
        const { isFollowing, offset: previous } = state.current;
        const distanceToEnd = scrollHeight - clientHeight - offset;
        state.current.isFollowing = keepsFollowing(isFollowing, previous, { offset, distanceToEnd });
        state.current.offset = offset;
        onFollowingChange(state.current.isFollowing);
        if (isNearingStart(previous, offset)) onNearStart();
    }

    useEffect(() => {
        const element = scroller.current;
        if (!element?.firstElementChild) return;
        const observer = new ResizeObserver(() => {
            // Hidden behind another page.
            if (element.clientHeight === 0) return;
            state.current.height = element.scrollHeight;
            if (!state.current.isFollowing) return;
            element.scrollTop = element.scrollHeight;
            state.current.offset = element.scrollTop;
        });
        observer.observe(element);
        observer.observe(element.firstElementChild);
        return () => observer.disconnect();
    }, []);

    // Holds the view still when older rows are put in front. Browsers don't at the very top, and Safari never does.
    useLayoutEffect(() => {
        const element = scroller.current;
        const { isFollowing, offset, height } = state.current;
        if (element && !isFollowing) element.scrollTop = offset + element.scrollHeight - height;
    }, [firstRowKey]);

    useImperativeHandle(ref, () => ({
        follow() {
            state.current.isFollowing = true;
            onFollowingChange(true);
            scroller.current?.scrollTo({ top: scroller.current.scrollHeight });
        },
    }));

    return (
        // biome-ignore lint/a11y/noNoninteractiveTabindex: the arrow keys scroll it
        <section ref={scroller} aria-label={strings.chat.list.label} tabIndex={0} style={SCROLLER} onScroll={track}>
            <div>{children}</div>
        </section>
    );
}
