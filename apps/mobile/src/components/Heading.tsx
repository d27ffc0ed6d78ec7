import { Text } from './Text';

interface HeadingProps {
  children: string;
  variant?: 'hero' | 'display' | 'heading';
  align?: 'left' | 'center';
}

/** A heading that ends in an amber full stop, unless it has closing punctuation of its own. */
export function Heading({ children, variant = 'heading', align = 'left' }: HeadingProps) {
  return (
    <Text role="heading" variant={variant} align={align}>
      {children}
      {!/[.?!…]$/.test(children) && (
        <Text aria-hidden variant={variant} color="accent">
          .
        </Text>
      )}
    </Text>
  );
}
