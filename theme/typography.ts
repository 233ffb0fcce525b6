import styled from 'styled-components/native';
import type { ColorName } from './palettes';

/** PostScript names. Select a weight by family: Android ignores `font-weight` on asset fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export type FontName = keyof typeof fonts;

export type TextStyleProps = {
  $color?: ColorName;
  $font?: FontName;
  $centered?: boolean;
};

const BaseText = styled.Text<TextStyleProps>`
  flex-shrink: 1;
  color: ${({ theme, $color = 'text' }) => theme.colors[$color]};
  ${({ $centered }) => ($centered ? 'text-align: center;' : '')}
`;

export const Title = styled(BaseText).attrs({ role: 'heading' })`
  font-family: ${fonts.bold};
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -0.6px;
`;

export const Heading = styled(BaseText).attrs({ role: 'heading' })`
  font-family: ${fonts.semiBold};
  font-size: 24px;
  line-height: 30px;
  letter-spacing: -0.4px;
`;

export const ListTitle = styled(BaseText)`
  font-family: ${({ $font = 'semiBold' }) => fonts[$font]};
  font-size: 20px;
  line-height: 26px;
  letter-spacing: -0.2px;
`;

export const Body = styled(BaseText)`
  font-family: ${({ $font = 'regular' }) => fonts[$font]};
  font-size: 17px;
  line-height: 23px;
`;

export const Secondary = styled(BaseText)`
  color: ${({ theme, $color = 'textSecondary' }) => theme.colors[$color]};
  font-family: ${({ $font = 'regular' }) => fonts[$font]};
  font-size: 15px;
  line-height: 20px;
`;

export const Caption = styled(Secondary)`
  font-family: ${({ $font = 'semiBold' }) => fonts[$font]};
  font-size: 13px;
  line-height: 17px;
`;

/** Upper-case caption above a group of rows. */
export const Label = styled(Caption)`
  letter-spacing: 0.8px;
  text-transform: uppercase;
`;
