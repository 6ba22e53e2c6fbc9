import { EventEmitter } from 'node:events';

/** Hints between instances. Nothing may depend on one arriving, and a payload holds ids only. */
export class Notifier {
    private readonly listeners = new EventEmitter().setMaxListeners(0);

    constructor(private readonly broadcast: (topic: string, payload: string) => void) {}

    /** Reaches this instance's subscribers at once, and the others' soon. */
    publish(topic: string, payload = ''): void {
        this.deliver(topic, payload);
        this.broadcast(topic, payload);
    }

    deliver(topic: string, payload: string): void {
        this.listeners.emit(topic, payload);
    }

    /** Returns the function that unsubscribes. */
    subscribe(topic: string, listener: (payload: string) => void): () => void {
        this.listeners.on(topic, listener);
        return () => this.listeners.off(topic, listener);
    }
}
