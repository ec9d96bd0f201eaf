import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { lazy, Suspense, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Loaded } from '../../../components/loading/loaded';
import { call } from '../../../data/call';
import { keyOf } from '../../../data/query-client';
import { IconButton } from '../../../ui/button';
import { Cell, Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { themed } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { useTexts } from '../use-texts';

const PdfView = lazy(() => import('../../../platform/pdf/pdf-view'));

const MAX_ZOOM = 3;

const useStyles = themed((colors) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sunken,
  },
}));

function Pages({ file }: { file: ArrayBuffer }) {
  const t = useTexts();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [pages, setPages] = useState(0);
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);
  const [failed, setFailed] = useState(false);
  if (failed) return <Notice tone="danger">{t('proof.unreadable')}</Notice>;

  const label = pages ? t('proof.page', { page, pages }) : t('translation:common.loading');
  const closest = zoom === MAX_ZOOM;
  return (
    <Stack gap="none">
      <Row wrap gap="none">
        <Cell min={88}>
          <Text variant="label">{label}</Text>
        </Cell>
        <IconButton
          label={t('proof.previous')}
          icon={ChevronLeft}
          disabled={page === 1}
          onPress={() => setPage(page - 1)}
        />
        <IconButton
          label={t('proof.next')}
          icon={ChevronRight}
          disabled={page >= pages}
          onPress={() => setPage(page + 1)}
        />
        <IconButton label={t('proof.rotate')} icon={RotateCw} onPress={() => setTurns(turns + 1)} />
        <IconButton
          label={t(closest ? 'translation:common.zoomOut' : 'translation:common.zoomIn')}
          icon={closest ? ZoomOut : ZoomIn}
          onPress={() => setZoom(closest ? 1 : zoom + 1)}
        />
      </Row>
      <View style={[styles.paper, { height: height * 0.6 }]}>
        <Suspense>
          <PdfView
            {...{ file, page, zoom, turns, label }}
            onDrawn={setPages}
            onFail={() => setFailed(true)}
          />
        </Suspense>
      </View>
    </Stack>
  );
}

export interface ProofSource {
  endpoint: 'getProof' | 'getClaimProof';
  /** The review's or claim's. */
  id: string;
  proofId: string;
}

export function ProofViewer({ endpoint, id, proofId }: ProofSource) {
  // Fetched once, since each view is logged, and dropped from memory with the viewer.
  const proof = useQuery({
    queryKey: keyOf(endpoint, { proofId }),
    queryFn: () => call(endpoint, { id }),
    staleTime: 'static',
    gcTime: 0,
  });
  return <Loaded query={proof}>{(file) => <Pages file={file} />}</Loaded>;
}
