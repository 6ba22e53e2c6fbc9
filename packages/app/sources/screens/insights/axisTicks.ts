/** Round marks that cover the values and zero, in three or so steps, none finer than `finest`. */
export function axisTicks(values: number[], finest: number): number[] {
    const low = Math.min(0, ...values);
    const high = Math.max(0, ...values);
    const rough = Math.max((high - low) / 3, finest);
    const power = 10 ** Math.floor(Math.log10(rough));
    const step = power * ([1, 2, 5].find((multiple) => multiple * power >= rough) ?? 10);
    const first = Math.floor(low / step);
    const steps = Math.max(1, Math.ceil(high / step) - first);
    return Array.from({ length: steps + 1 }, (_, n) => Number(((first + n) * step).toPrecision(12)));
}
