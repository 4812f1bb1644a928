/**
 * Some mail clients drop stylesheets, so the light scheme is inline. Those that
 * support a dark scheme override each colour through a class.
 */
import { COLORS, type ColorName } from './theme';

const COLOR_PROPERTIES = ['color', 'background', 'border-color'] as const;

export interface Style extends Partial<
  Record<(typeof COLOR_PROPERTIES)[number], ColorName>
> {
  /** Declarations that set no colour. */
  css?: string;
}

export const DARK_STYLESHEET = `@media (prefers-color-scheme:dark){
${COLOR_PROPERTIES.flatMap(listDarkRules).join('\n')}
}`;

/** Returns the `class` and `style` attributes of an element with `style`, and with `extraCss` after it. */
export function renderStyle(style: Style, extraCss = ''): string {
  const classNames = [];
  const declarations = [style.css, extraCss].filter(Boolean);
  for (const property of COLOR_PROPERTIES) {
    const colorName = style[property];
    if (!colorName) continue;
    classNames.push(`${property}-${colorName}`);
    declarations.push(`${property}:${COLORS[colorName].light}`);
  }
  return `class="${classNames.join(' ')}" style="${declarations.join(';')}"`;
}

function listDarkRules(property: string): string[] {
  return Object.entries(COLORS).map(
    ([colorName, { dark }]) =>
      `.${property}-${colorName}{${property}:${dark}!important}`,
  );
}
