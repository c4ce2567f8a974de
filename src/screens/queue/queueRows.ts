import type { ApplicationGroup } from '../../api/applications';
import type { Application } from '../../api/generated';
import type { OutboxEntry } from '../../redux/slices/outboxSlice';

type Section = ApplicationGroup | 'waiting';

export type QueueRow = { key: string; section: Section } & (
  | { type: 'heading' }
  | { type: 'outbox'; entry: OutboxEntry }
  | { type: 'application'; application: Application }
);

/** One flat list, so that a card keeps its key and can animate when it changes section. */
export function buildQueueRows(
  outboxEntries: OutboxEntry[],
  applications: Application[],
): QueueRow[] {
  const cardRows: QueueRow[] = [
    // The event for a new application can arrive before the response that clears its entry.
    ...outboxEntries
      .filter(({ job }) => !applications.some(({ jobId }) => jobId === job.id))
      .map(entry => ({
        type: 'outbox' as const,
        key: entry.requestId,
        section: 'waiting' as const,
        entry,
      })),
    ...applications.map(application => ({
      type: 'application' as const,
      key: application.id,
      section: application.group,
      application,
    })),
  ];
  return cardRows.flatMap((row, index) => {
    const { section } = row;
    const startsSection = section !== cardRows[index - 1]?.section;
    return startsSection
      ? [{ type: 'heading', key: section, section }, row]
      : [row];
  });
}
