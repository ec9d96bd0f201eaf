import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { factOf, factsFor, type FactName, type PlaceType } from '@rental/domain';
import { answerText, factName } from '../../components/facts/fact-texts';
import { FormText } from '../../components/forms/form';
import { factAmountOf } from '../../data/drafts/fact-form';
import { ChipChoice } from '../../ui/chip';
import { Fold } from '../../ui/fold';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';

type FactProps = SectionProps & { name: FactName };

function AmountFact({ control, name }: FactProps) {
  const { t } = useTranslation();
  const [typed, currency] = useWatch({ control, name: [`facts.${name}`, 'currency'] });
  const understood = factAmountOf(name, typed ?? '', currency);
  return (
    <FormText
      control={control}
      name={`facts.${name}`}
      label={factName(name)}
      hint={understood ? t('write.rentUnderstood', { amount: answerText(understood) }) : undefined}
      inputMode="decimal"
    />
  );
}

/** Tapping the chosen answer again takes it back. */
function ChoiceFact({ control, name }: FactProps) {
  const options = (factOf(name).answers ?? []).map((value) => ({
    value,
    label: answerText(value),
  }));
  return (
    <Row wrap spread style={{ rowGap: 0 }}>
      <Text variant="label">{factName(name)}</Text>
      <Controller
        control={control}
        name={`facts.${name}`}
        render={({ field }) => (
          <ChipChoice
            label={factName(name)}
            options={options}
            value={field.value}
            onChange={(answer) => field.onChange(answer === field.value ? '' : answer)}
          />
        )}
      />
    </Row>
  );
}

export function FactsSection({ control, type }: SectionProps & { type: PlaceType }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'facts' });
  return (
    <Fold
      title={t('insights.form.facts')}
      summary={t('insights.form.factsHint')}
      forceOpen={errors.facts !== undefined}
    >
      {factsFor(type).map((name) => {
        const Fact = factOf(name).answers ? ChoiceFact : AmountFact;
        return <Fact key={name} control={control} name={name} />;
      })}
    </Fold>
  );
}
