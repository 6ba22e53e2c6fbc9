import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Lifecycle } from '@/lifecycle';

/** pg-boss stores a failed job's error, so a handler must throw nothing that holds anyone's text. */
export async function startJobs(db: PgBoss.Db, lifecycle: Lifecycle, log: Logger): Promise<PgBoss> {
    const jobs = new PgBoss({ db });
    jobs.on('error', (err) => log.warn({ err }, 'the job queue failed'));
    await jobs.start();
    lifecycle.onStop(() => jobs.stop({ graceful: true, wait: true, timeout: 5_000 }));
    return jobs;
}
