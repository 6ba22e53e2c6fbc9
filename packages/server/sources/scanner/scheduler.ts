export interface Ticket {
    size: number;
    background: boolean;
}

interface Waiter {
    ticket: Ticket;
    resume: () => void;
}

const TURN_MS = 4;
/** One turn in this many goes to the chat job that has waited longest, so a long one ends even under load. */
const FAIR_TURN = 8;

/** Shares one thread among jobs that pause often: one runs at a time, chat before indexing, the shortest first. */
export class Scheduler {
    private readonly waiting: Waiter[] = [];
    private isBusy = false;
    private turns = 0;
    private turnEnds = 0;

    async run<Result>(
        ticket: Ticket,
        job: (pause: () => Promise<void> | undefined) => Promise<Result>,
    ): Promise<Result> {
        const turn = this.join(ticket);
        if (!this.isBusy) this.startTurn();
        await turn;
        try {
            return await job(() => {
                if (performance.now() < this.turnEnds) return undefined;
                this.endTurn();
                return this.join(ticket);
            });
        } finally {
            this.endTurn();
        }
    }

    private join(ticket: Ticket): Promise<void> {
        return new Promise((resume) => this.waiting.push({ ticket, resume }));
    }

    /** The event loop runs between turns, which lets new jobs in and heartbeats out. */
    private endTurn(): void {
        setImmediate(() => this.startTurn());
    }

    private startTurn(): void {
        const next = this.choose();
        this.isBusy = next !== undefined;
        if (!next) return;
        this.waiting.splice(this.waiting.indexOf(next), 1);
        this.turnEnds = performance.now() + TURN_MS;
        next.resume();
    }

    private choose(): Waiter | undefined {
        const chat = this.waiting.filter(({ ticket }) => !ticket.background);
        if (chat.length > 0 && ++this.turns % FAIR_TURN === 0) return chat[0];
        const candidates = chat.length > 0 ? chat : this.waiting;
        return candidates.reduce(
            (best, one) => (best && best.ticket.size <= one.ticket.size ? best : one),
            candidates[0],
        );
    }
}
