import { useLinkTo } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, View } from 'react-native';
import { AD_REPORT_REASONS, type Ad, type AdReportReason } from '@rental/domain';
import { usePorts } from '../../data/ports-context';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themed, useHasLargeText } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { useAction } from '../actions/use-action';
import { hideAd } from './use-ads';

const useStyles = themed((colors) => ({
  card: {
    padding: SPACE.l,
    paddingRight: TOUCH_SIZE,
    borderRadius: RADIUS.card,
    backgroundColor: colors.sunken,
  },
  image: { width: 72, height: 72, borderRadius: RADIUS.field },
  label: {
    flexShrink: 0,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.text,
    fontWeight: '600',
  },
  report: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
}));

export function AdCard({ ad: { id, title, text, link, imageUrl } }: { ad: Ad }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useHasLargeText();
  const { adSource } = usePorts();
  const linkTo = useLinkTo();
  const [broken, setBroken] = useState(false);
  const [reporting, setReporting] = useState(false);

  const own = link.startsWith('/');
  const advertiser = own ? t('common.appName') : new URL(link).hostname;
  const visit = useAction(() => Linking.openURL(link));
  const report = useAction(async (reason: AdReportReason) => {
    await adSource.report(id, reason);
    hideAd(id);
    toast(t('ads.reported'));
  });

  function open() {
    // A count that is lost is no concern of the reader's.
    adSource.countTap().catch(() => undefined);
    return own ? linkTo(link) : visit.run();
  }

  if (broken) return null;
  return (
    <View>
      <Touch
        role="link"
        label={[t('ads.label'), advertiser, title, text].filter(Boolean).join('. ')}
        onPress={open}
        style={styles.card}
      >
        <Row top gap="m">
          {imageUrl !== null && !largeText && (
            <Image
              aria-hidden
              source={{ uri: imageUrl }}
              onError={() => setBroken(true)}
              style={styles.image}
            />
          )}
          <Stack fill gap="xs">
            <Row wrap>
              <Text variant="caption" style={styles.label}>
                {t('ads.label')}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {advertiser}
              </Text>
            </Row>
            <Text variant="cardTitle">{title}</Text>
            {text !== null && (
              <Text variant="detail" color="muted">
                {text}
              </Text>
            )}
          </Stack>
        </Row>
      </Touch>
      <Touch label={t('ads.report')} onPress={() => setReporting(true)} style={styles.report}>
        <Icon glyph={Flag} size={16} />
      </Touch>
      {reporting && (
        <ChoiceSheet
          label={t('ads.report')}
          options={AD_REPORT_REASONS.map((value) => ({ value, label: t(`ads.reasons.${value}`) }))}
          value={null}
          onChange={report.run}
          onClose={() => setReporting(false)}
        />
      )}
    </View>
  );
}
