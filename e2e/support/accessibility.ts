import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export async function expectNoSeriousAxeViolation(page: Page): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({
      id,
      elements: nodes.slice(0, 3).map(node => node.html),
    }));
  expect(seriousViolations).toEqual([]);
}
