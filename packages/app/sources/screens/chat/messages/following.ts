import type { ReactNode, Ref } from 'react';

const END_SLACK = 32;
const START_SLACK = 300;

export interface ScrollPosition {
    offset: number;
    distanceToEnd: number;
}

/** Scrolling up lets go of the stream, and coming back to the end takes it up again. */
export function keepsFollowing(
    wasFollowing: boolean,
    previousOffset: number,
    { offset, distanceToEnd }: ScrollPosition,
): boolean {
    if (offset < previousOffset) return distanceToEnd <= 2;
    return wasFollowing || distanceToEnd <= END_SLACK;
}

export function isNearingStart(previousOffset: number, offset: number): boolean {
    return offset < previousOffset && offset < START_SLACK;
}

export interface FollowingScrollHandle {
    follow: () => void;
}

export interface FollowingScrollProps {
    ref: Ref<FollowingScrollHandle>;
    /** Changes when older rows are put in front; what is on screen then stays still. */
    firstRowKey: string | undefined;
    onFollowingChange: (isFollowing: boolean) => void;
    onNearStart: () => void;
    /** A header, then the rows. */
    children: ReactNode;
}
