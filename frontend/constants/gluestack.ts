import { createConfig } from '@gluestack-style/react';
import { color, radius, size, space } from './theme';

const outlined = { borderWidth: 1, borderColor: '$line', backgroundColor: '$field' };

/** The gluestack theme, made from the tokens. */
export const gluestackConfig = createConfig({
  aliases: {},
  tokens: { colors: color },
  components: {
    Button: {
      theme: {
        ...outlined,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: size.touch + space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        ':active': { opacity: 0.6 },
        ':disabled': { opacity: 0.5 },
      },
    },
    Textarea: {
      theme: {
        ...outlined,
        borderRadius: radius.card,
        ':focus': { borderColor: '$purple' },
        ':invalid': { borderColor: '$red' },
      },
    },
  },
} as const);
