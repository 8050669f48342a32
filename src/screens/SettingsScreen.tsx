import type { ReactNode } from 'react';
import { Choices } from '../components/ui/Choices';
import { DeleteButton } from '../components/ui/DeleteButton';
import { Group } from '../components/ui/Group';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import type { Settings } from '../data/types';
import { APP_NAME, DISCLAIMER, FORMAT_YEAR_NOTE, TRADEMARK_NOTICE } from '../lib/wording';
import { eraseAllData } from '../store/allData';
import { changeSettings, usePreferences } from '../store/preferences';
import { reportDeletion, reportWrite } from '../store/toast';

const THEMES = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' }
] as const;

const WEEK_STARTS = [
  { value: 'mon', title: 'Monday' },
  { value: 'sun', title: 'Sunday' }
] as const;

const ABOUT = [
  `${APP_NAME} for AP® exams works offline, with no account and no tracking. Your scores stay on this device.`,
  DISCLAIMER,
  FORMAT_YEAR_NOTE,
  TRADEMARK_NOTICE
];

function change(changes: Partial<Settings>): void {
  void changeSettings(changes).then(reportWrite);
}

export function SettingsScreen(): ReactNode {
  const settings = usePreferences((state) => state.settings);
  return (
    <Screen title='Settings'>
      <ScreenBody>
        <Group title='Appearance'>
          <Choices
            name='Appearance'
            choices={THEMES}
            chosen={settings.theme}
            onChoose={(theme) => change({ theme })}
          />
        </Group>
        <Group title='Week starts on'>
          <Choices
            name='Week starts on'
            choices={WEEK_STARTS}
            chosen={settings.weekStart}
            onChoose={(weekStart) => change({ weekStart })}
          />
        </Group>
        <Group title='Your data'>
          <DeleteButton
            testID='delete-all'
            title='Delete all data'
            question='Delete all data?'
            consequence="Every saved test, goal and setting on this device will be removed. This can't be undone."
            onDelete={() =>
              void eraseAllData().then((outcome) => reportDeletion(outcome, 'All data deleted'))
            }
          />
        </Group>
        <Group title='About'>
          {ABOUT.map((paragraph) => (
            <Text key={paragraph} variant='small' tone='inkMuted'>
              {paragraph}
            </Text>
          ))}
        </Group>
      </ScreenBody>
    </Screen>
  );
}
