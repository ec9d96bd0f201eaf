import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { OPEN_CASE_INTERVAL } from '@rental/domain';
import { call } from '../../../data/call';

/** Tells the server that this case is open here, and gives whether a colleague has it open too. */
export function useIsOpenElsewhere(subjectId: string | undefined) {
  const inView = useIsFocused();
  const { data, isSuccess } = useQuery({
    queryKey: ['open-case', subjectId],
    queryFn: inView && subjectId ? () => call('keepCaseOpen', { subjectId }) : skipToken,
    refetchInterval: OPEN_CASE_INTERVAL,
    staleTime: 0,
    gcTime: 0,
  });
  return isSuccess && data.colleagues > 0;
}
