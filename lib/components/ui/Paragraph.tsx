import { getTextDirection } from '@/lib/utils/bidi';

import { Text, type TextProps } from './Text';

interface ParagraphProps extends Omit<TextProps, 'style'> {
  children: string;
}

/** Running text in an unknown language, aligned by its own script instead of the layout. */
export function Paragraph(props: ParagraphProps) {
  return <Text style={{ direction: getTextDirection(props.children) }} {...props} />;
}
