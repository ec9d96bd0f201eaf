import { useState } from 'react';
import type { QueueItem, QueueName } from '@rental/domain';
import { useApiPages } from '../../../data/queries';

const LISTS = {
  reports: 'listReportQueue',
  appeals: 'listAppealQueue',
  proofs: 'listProofQueue',
} as const;

/** A queue's items, and the one in hand. That one stays, however the list changes around it. */
export function useQueue(name: QueueName) {
  const pages = useApiPages(LISTS[name], {}, { staleTime: 0 });
  const [current, setCurrent] = useState<QueueItem>();
  const [passed, setPassed] = useState<string[]>([]);
  const items = pages.data?.filter(({ own }) => !own) ?? [];

  const upcoming = items.find(({ id }) => !passed.includes(id)) ?? items[0];
  if (!current && upcoming && !pages.isFetching) setCurrent(upcoming);

  /** Goes down the list rather than back to its top, so that colleagues can work apart. */
  function next() {
    const ids = items.map(({ id }) => id);
    const reached = ids.findIndex((id) => id === current?.id) + 1;
    if (reached > 0) setPassed(ids.slice(0, reached));
    if (reached === ids.length && pages.hasNextPage) void pages.fetchNextPage();
    setCurrent((inHand) => (inHand === current ? undefined : inHand));
  }

  return { pages, current, choose: setCurrent, next };
}

export type Queue = ReturnType<typeof useQueue>;
