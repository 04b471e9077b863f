import {
  cleanText,
  LIMITS,
  type LaborLine,
  type MaterialLine,
} from '@sayslip/core';
import type { TFunction } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferedLine } from '../../models/offeredLines';
import { useAppDispatch } from '../../store/hooks';
import { addLines, type NewLines } from '../../store/tickets/lines';
import { Card, Chip, FieldError, Labeled, LinkButton, Row } from '../../ui';
import { LineRow } from './LineRow';

const MOST_UNFOLDED_LINES = 5;

function offerLabel({ suggestion, words }: OfferedLine, t: TFunction): string {
  if (suggestion.kind === 'flatPrice') return t('editor.flatPrice', { words });
  return suggestion.kind === 'labor' && suggestion.crew
    ? t('editor.crew', { words, ...suggestion.crew })
    : words;
}

function linesOf(
  { suggestion, lineId: id }: OfferedLine,
  title: string,
  t: TFunction,
): NewLines {
  switch (suggestion.kind) {
    case 'labor':
      return {
        labor: suggestion.hours.map((hours, index) => ({
          ...(index === 0 && { id }),
          description: suggestion.crew
            ? cleanText(
                t('editor.crewLine', { title, ...suggestion.crew }).slice(
                  0,
                  LIMITS.shortText,
                ),
              ).trim()
            : title,
          hours,
        })),
      };
    case 'material':
      return {
        materials: [
          {
            id,
            description: suggestion.description.replace(/^[a-z]/, first =>
              first.toUpperCase(),
            ),
            quantity: suggestion.quantity,
            unit: suggestion.unit,
          },
        ],
      };
    case 'flatPrice':
      return { materials: [{ id, description: title, quantity: '1' }] };
  }
}

interface Props {
  kind: keyof NewLines;
  ticketId: string;
  /** The ticket's title, which describes lines that the note doesn't. */
  title: string;
  lines: (LaborLine | MaterialLine)[];
  offers: OfferedLine[];
  currency: string;
  unread: Record<string, string>;
  required: boolean;
}

export const LinesCard = memo(function Lines({
  kind,
  title,
  lines,
  offers,
  ...row
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Null when the last try met the limit.
  const [addedId, setAddedId] = useState<string | null>();
  const add = (newLines: NewLines): void =>
    setAddedId(dispatch(addLines(row.ticketId, newLines)));
  const isLabor = kind === 'labor';
  const untaken = offers.filter(
    offer =>
      (offer.suggestion.kind === 'labor') === isLabor &&
      !lines.some(line => line.id === offer.lineId),
  );

  return (
    <Card
      title={t(`ticket.${kind}`)}
      icon={isLabor ? 'clock' : 'package'}
      action={
        <LinkButton
          icon="plus"
          label={t('editor.add')}
          fullLabel={t(isLabor ? 'editor.addLabor' : 'editor.addMaterial')}
          onPress={() => add({ [kind]: [{}] })}
        />
      }
    >
      {addedId === null && <FieldError message={t('problems.tooManyLines')} />}
      {lines.map((line, index) => (
        <LineRow
          key={line.id}
          {...row}
          line={line}
          place={index + 1}
          fresh={line.id === addedId}
          foldable={lines.length > MOST_UNFOLDED_LINES}
        />
      ))}
      {untaken.length > 0 && (
        <Labeled label={t('editor.fromNote')}>
          <Row wrap gap="xs">
            {untaken.map(offer => (
              <Chip
                key={offer.lineId}
                icon="plus"
                label={offerLabel(offer, t)}
                fullLabel={t('editor.addFromNote', {
                  words: offerLabel(offer, t),
                })}
                onPress={() => add(linesOf(offer, title, t))}
              />
            ))}
          </Row>
        </Labeled>
      )}
    </Card>
  );
});
