import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Every default rule. The legacy mode only spares a second page, which frames would need. */
export async function axeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** What overflows sideways, and which controls are too small for a thumb. */
export const layoutFindings = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS =
      'a, button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    return [...front.querySelectorAll(':not(svg *, [inert] *)')].flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0 || height === 0) return [];
      const name = `<${element.localName}> “${element.ariaLabel ?? element.textContent.slice(0, 40)}”`;
      const isText = element.dir === 'auto' && getComputedStyle(element).overflowX === 'visible';
      if (left < -1 || right > innerWidth + 1 || (isText && element.scrollWidth > width + 1)) {
        return `${name} overflows`;
      }
      return element.matches(CONTROLS) && (Math.round(width) < 44 || Math.round(height) < 44)
        ? `${name} is ${width} by ${height}`
        : [];
    });
  });
