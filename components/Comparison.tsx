import type { ReactElement } from 'react';
import { Text } from 'react-native';
import styled from 'styled-components/native';
import type { Difference, TextSpan } from '../model/differences';
import { Card, Column, Label, ListTitle, Row, Secondary } from '../theme';

export type ComparedVersion = { name: string; caption: string };

const Sides = styled(Row)`
  align-items: stretch;
`;

const ValueCard = styled(Card)`
  flex: 1;
  padding: 10px;
`;

const ValueText = styled(Secondary)`
  font-size: 14px;
  line-height: 21px;
`;

/** Underlined as well, so that color is not the only signal. */
const ChangedText = styled.Text`
  color: ${({ theme }) => theme.colors.warning};
  background-color: ${({ theme }) => theme.colors.warningBackground};
  text-decoration-line: underline;
`;

type ValueProps = { versionName: string; spans: TextSpan[] };

function Value({ versionName, spans }: ValueProps): ReactElement {
  const text = spans.map(span => span.text).join('');
  return (
    <ValueCard
      accessible
      role="group"
      aria-label={`${versionName}: ${text || 'none'}`}
    >
      {text === '' ? (
        <ValueText>None</ValueText>
      ) : (
        <ValueText $font="mono" $color="text">
          {spans.map((span, index) => {
            const SpanText = span.isChanged ? ChangedText : Text;
            return <SpanText key={index}>{span.text}</SpanText>;
          })}
        </ValueText>
      )}
    </ValueCard>
  );
}

type Props = {
  left: ComparedVersion;
  right: ComparedVersion;
  differences: Difference[];
};

/** Two versions side by side, field by field, with the changes highlighted. */
export function Comparison({ left, right, differences }: Props): ReactElement {
  return (
    <Column $gap={14}>
      <Sides>
        {[left, right].map(({ name, caption }, index) => (
          <Column key={index} $fill>
            <ListTitle numberOfLines={2}>{name}</ListTitle>
            <Secondary>{caption}</Secondary>
          </Column>
        ))}
      </Sides>
      {differences.map((difference, index) => (
        <Column key={index} $gap={8}>
          <Label role="heading">{difference.label}</Label>
          <Sides>
            <Value versionName={left.name} spans={difference.left} />
            <Value versionName={right.name} spans={difference.right} />
          </Sides>
        </Column>
      ))}
    </Column>
  );
}
