import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { factOf, factsFor, type FactName, type PlaceType } from '@rental/domain';
import { answerText, factName } from '../../components/facts/fact-texts';
import { Segments } from '../../ui/chip';
import { FieldGroup } from '../../ui/field-group';
import { FoldToggle } from '../../ui/fold';
import { Cell, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/theme';
import { AmountCell, AmountNote } from './amounts';
import { ProblemChips, type AnswerProps } from './problem-chips';

const YES_OR_NO_WIDTH = 152;

/** Tapping the chosen answer again takes it back. */
function Question({ control, name, onAnswer }: AnswerProps & { name: FactName }) {
  const { t } = useTranslation();
  const largeText = useHasLargeText();
  const given = useWatch({ control, name: `facts.${name}` });
  const { answers } = factOf(name);
  if (!answers)
    return (
      <Stack gap="xs">
        <FieldGroup>
          <AmountCell control={control} of={name} />
        </FieldGroup>
        <AmountNote control={control} of={name} />
      </Stack>
    );

  const label = t(`write.questions.${name}`, { defaultValue: factName(name) });
  const question = <Text variant="cardTitle">{label}</Text>;
  const choice = (
    <Segments
      label={label}
      options={answers.map((value) => ({ value, label: answerText(value) }))}
      value={given}
      onChange={(answer) => onAnswer(name, answer === given ? '' : answer)}
    />
  );
  return answers.includes('yes') && !largeText ? (
    <Row>
      <Cell min={0}>{question}</Cell>
      <Stack style={{ width: YES_OR_NO_WIDTH }}>{choice}</Stack>
    </Row>
  ) : (
    <Stack gap="xs">
      {question}
      {choice}
    </Stack>
  );
}

function RareQuestions({ facts, ...props }: AnswerProps & { facts: FactName[] }) {
  const { t } = useTranslation();
  const given = useWatch({
    control: props.control,
    name: facts.map((name) => `facts.${name}` as const),
  });
  const [open, setOpen] = useState(given.some(Boolean));
  return (
    <>
      <FoldToggle label={t('write.moreQuestions')} open={open} onChange={setOpen} />
      {open && facts.map((name) => <Question key={name} name={name} {...props} />)}
    </>
  );
}

export function FactsStep({ type, ...props }: AnswerProps & { type: PlaceType }) {
  const [start, end, deposit] = useWatch({
    control: props.control,
    name: ['tenancyStart', 'tenancyEnd', 'facts.deposit'],
  });
  // Someone who has not moved out would answer "None", which reads as a deposit that was kept.
  const tooEarly = start !== null && end === null && !deposit ? 'deposit' : undefined;
  const rare = factsFor(type).filter((name) => factOf(name).rare);
  // The dues stand beside the rent.
  const common = factsFor(type).filter((name) => !rare.includes(name) && name !== 'dues');
  const ofBuilding = (name: FactName) => Number(factOf(name).about === 'building');
  const problems = common
    .filter((name) => factOf(name).problem)
    .sort((a, b) => ofBuilding(b) - ofBuilding(a));
  return (
    <Stack>
      {common
        .filter((name) => !problems.includes(name) && name !== tooEarly)
        .map((name) => (
          <Question key={name} name={name} {...props} />
        ))}
      <ProblemChips problems={problems} {...props} />
      <RareQuestions facts={rare} {...props} />
    </Stack>
  );
}
