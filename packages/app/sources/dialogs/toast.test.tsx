const { toast, useToastStore } = jest.requireActual<typeof import('./toast')>('./toast');

afterEach(() => jest.useRealTimers());

test('each toast gets its own two seconds', () => {
    jest.useFakeTimers();
    toast('First');
    jest.advanceTimersByTime(1_500);
    toast('Second');
    jest.advanceTimersByTime(1_500);
    expect(useToastStore.getState().message).toBe('Second');
    jest.advanceTimersByTime(500);
    expect(useToastStore.getState().message).toBeNull();
});
