import styled from 'styled-components/native';
import { metrics } from './metrics';

type StackProps = { $gap?: number; $fill?: boolean };

export const Column = styled.View<StackProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
`;

export const Row = styled.View<
  StackProps & { $wrap?: boolean; $spread?: boolean }
>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
  ${({ $wrap }) => ($wrap ? 'flex-wrap: wrap;' : '')}
  ${({ $spread }) => ($spread ? 'justify-content: space-between;' : '')}
`;

/** Full-width column with side gutters, limited to a readable width on a tablet. */
export const Content = styled(Column)`
  width: 100%;
  max-width: ${metrics.maxContentWidth}px;
  align-self: center;
  padding-left: ${metrics.gutter}px;
  padding-right: ${metrics.gutter}px;
`;

/** `Content` as a `contentContainerStyle` for lists and scroll views. */
export const contentContainerStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: metrics.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: metrics.gutter,
  paddingBottom: 24,
} as const;

export const Card = styled(Column)`
  padding: 14px;
  border-radius: ${metrics.cardRadius}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
