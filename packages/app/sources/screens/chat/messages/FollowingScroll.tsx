import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, Platform, ScrollView } from 'react-native';
import { strings } from '@/strings';
import { type FollowingScrollProps, isNearingStart, keepsFollowing } from './following';

/** Not an inverted list: there, a growing reply pushes away the lines that the reader has scrolled up to. */
export function FollowingScroll({ ref, onFollowingChange, onNearStart, children }: FollowingScrollProps): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const state = useRef({ isFollowing: true, offset: 0 });

    function setFollowing(isFollowing: boolean): void {
        state.current.isFollowing = isFollowing;
        onFollowingChange(isFollowing);
    }

    function keepAtEnd(): void {
        if (state.current.isFollowing) scroller.current?.scrollToEnd({ animated: false });
    }

    function track({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const end = Math.max(0, nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height);
        // iOS bounces past the end, and coming back from there isn't scrolling up.
        const offset = Math.min(nativeEvent.contentOffset.y, end);
        const { isFollowing, offset: previous } = state.current;
        setFollowing(keepsFollowing(isFollowing, previous, { offset, distanceToEnd: end - offset }));
        if (isNearingStart(previous, offset)) onNearStart();
        state.current.offset = offset;
    }

    useImperativeHandle(ref, () => ({
        follow() {
            setFollowing(true);
            keepAtEnd();
        },
    }));

    return (
        <ScrollView
            ref={scroller}
            aria-label={strings.chat.list.label}
            maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
            scrollEventThrottle={16}
            onScroll={track}
            onLayout={keepAtEnd}
            onContentSizeChange={keepAtEnd}
        >
            {children}
        </ScrollView>
    );
}
