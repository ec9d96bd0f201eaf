import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { INFO_PAGES } from '@rental/domain';
import { InfoMenu } from '../../components/info/info-menu';
import { Loaded } from '../../components/loading/loaded';
import { NotFound } from '../../components/info/not-found-screen';
import { useAction } from '../../components/actions/use-action';
import { useApi } from '../../data/queries';
import { currentLocale } from '../../i18n';
import * as pages from '../../i18n/pages';
import type { ScreenProps } from '../../routes';
import { Card, SectionHeading } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { Icon, type Glyph } from '../../ui/icon';
import { Row, Stack, TwoColumns } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TitleBar } from '../../ui/title-bar';
import { Touch } from '../../ui/touch';
import { useTitle } from '../../ui/use-title';

function OutsideLink({ url, label, icon }: { url: string; label: string; icon: Glyph }) {
  const open = useAction(() => Linking.openURL(url));
  return (
    <Touch role="link" label={label} onPress={open.run}>
      <Row>
        <Icon glyph={icon} color="accent" size={18} />
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Row>
    </Touch>
  );
}

function Operator({ title }: { title: string }) {
  const { t } = useTranslation();
  const config = useApi('getConfig', {});
  return (
    <Loaded query={config}>
      {({ operatorName, operatorAddress, contactEmail }) => (
        <Card title={title}>
          {operatorName ? <Text bold>{operatorName}</Text> : null}
          {operatorAddress ? <Text>{operatorAddress}</Text> : null}
          {contactEmail ? (
            <OutsideLink url={`mailto:${contactEmail}`} label={contactEmail} icon={Mail} />
          ) : (
            <Text color="muted">{t('info.noAddress')}</Text>
          )}
        </Card>
      )}
    </Loaded>
  );
}

export function InfoScreen({ route }: ScreenProps<'Info'>) {
  const { t } = useTranslation();
  const { page } = route.params;
  const exists = INFO_PAGES.includes(page);
  const title = t(exists ? `info.pages.${page}` : 'info.title');
  useTitle(title);
  if (!exists)
    return (
      <ScrollScreen bar={<TitleBar title={title} />}>
        <NotFound />
      </ScrollScreen>
    );

  const { lead, sections } = pages[page][currentLocale()];
  return (
    <ScrollScreen
      key={page}
      wide
      bar={<TitleBar wide />}
      hero={<Hero wide scene="corner" title={title} lead={lead} />}
    >
      <TwoColumns aside={<InfoMenu except={page} />}>
        {sections.map(({ heading, points, link }) => (
          <Stack key={heading}>
            <SectionHeading title={heading} />
            {points.map((point) => (
              <Text key={point}>{point}</Text>
            ))}
            {link !== undefined && (
              <OutsideLink url={link} label={new URL(link).hostname} icon={ExternalLink} />
            )}
          </Stack>
        ))}
        {page === 'privacy' && <Operator title={t('info.dataController')} />}
        {page === 'contact' && <Operator title={t('info.writeToUs')} />}
      </TwoColumns>
    </ScrollScreen>
  );
}
