import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {PresetValue, RulesSheet} from '../../src/services/generated/api';
import {createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {CITATION, createRulesView, TIEBREAKER_RULES} from './rulesFixtures';

function renderRulesSheet(overrides?: Partial<RulesSheet>) {
  return renderApp(`/e/${EVENT_CODE}/rules`, {
    server: createServer({}, {rules: createRulesView(overrides)}),
  });
}

function renderValue(value: PresetValue) {
  return renderRulesSheet({
    entries: [{key: value.key, values: [value], originalValues: null}],
  });
}

test('a citation opens its source', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderRulesSheet();

  fireEvent.press(
    await screen.findByRole('link', {
      name: /2026 edition · Rule 7.03 · restated by a third party/,
    }),
  );

  expect(openUrl).toHaveBeenCalledWith(CITATION.url);
});

test('a value taken from one event says so', async () => {
  await renderValue({
    key: 'innings',
    value: 6,
    source: 'default',
    citation: {...CITATION, scope: 'event'},
  });

  expect(await screen.findByText(/From one event’s rules/)).toBeOnTheScreen();
});

test('an edited value is attributed to the director', async () => {
  await renderValue({key: 'time_limit_minutes', value: null, source: 'yours'});

  expect(await screen.findByText('Director’s choice')).toBeOnTheScreen();
  expect(screen.getByText('No time limit')).toBeOnTheScreen();
});

test('a step option that the source leaves unstated is marked as a default', async () => {
  const sources = {
    ...TIEBREAKER_RULES.sources,
    unstatedStepOptions: [{stepIndex: 1, option: 'game_scope' as const}],
  };
  await renderRulesSheet({tiebreakers: {...TIEBREAKER_RULES, sources}});

  expect(await screen.findByText(/^Default.*all pool games/)).toBeOnTheScreen();
});

test('disclaims affiliation and endorsement', async () => {
  await renderRulesSheet();

  expect(
    await screen.findByText(/not affiliated with or endorsed by/),
  ).toBeOnTheScreen();
});
