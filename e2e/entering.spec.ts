import { expect, test } from './support/app';

const BLANK = '';

async function expectRow(app, sectionId, value) {
  await expect(app.id(`value-${sectionId}`)).toHaveValue(`${value}`);
  await expect(app.id(`slider-${sectionId}`)).toHaveValue(`${value || 0}`);
  await expect(app.id(`slider-${sectionId}`)).toHaveAttribute('aria-valuenow', `${value || 0}`);
}

test.beforeEach(({ app }) => app.open('/calculator/us-history'));

test('an untouched Calculator invites a result, and Save is disabled with a hint', async ({
  app
}) => {
  await expect(app.text('Enter your results to see a plan')).toBeVisible();
  await expect(app.id('goal-4')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.id('save')).toBeDisabled();
  await expect(app.id('save')).toHaveAccessibleName('Save Enter a result first');
  await app.id('goal-4').tap();
  await expect(app.id('plan-line')).toHaveCount(3);
});

test('the plan collapses to its first line, and the goal is remembered for its exam', async ({
  app
}) => {
  await app.id('goal-5').tap();
  await app.id('plan').tap();
  await expect(app.id('plan-line')).toHaveCount(1);
  await app.open('/calculator/us-history');
  await expect(app.id('goal-5')).toHaveAttribute('aria-pressed', 'true');
  await app.open('/calculator/biology');
  await expect(app.id('goal-4')).toHaveAttribute('aria-pressed', 'true');
});

test('a tap on a track lands on the nearest value', async ({ app, page }) => {
  for (const [sectionId, aim, value] of [
    ['dbq', 4.4, 4],
    ['dbq', 4.6, 5],
    ['dbq', 0.2, 0],
    ['mc', 34, 34],
    ['mc', 55, 55]
  ]) {
    const { x, y } = await app.finger.spot(app.id(`slider-${sectionId}`), aim);
    await page.touchscreen.tap(x, y);
    await expectRow(app, sectionId, value);
  }
});

test('slider, steppers and number agree, at both ends and after Reset', async ({ app }) => {
  await app.id('decrease-saq1').tap();
  await expectRow(app, 'saq1', 0);
  await app.finger.slide(app.id('slider-saq1'), 2);
  await app.id('increase-saq1').tap();
  await app.id('increase-saq1').tap();
  await expectRow(app, 'saq1', 3);
  await app.id('value-saq1').fill('1');
  await expectRow(app, 'saq1', 1);
  await app.id('reset').tap();
  await expectRow(app, 'saq1', BLANK);
  await app.id('increase-saq1').tap();
  await expectRow(app, 'saq1', 1);
});

test('a held stepper repeats, and stops when let go', async ({ app, page }) => {
  await app.finger.down(await app.finger.centreOf(app.id('increase-mc')));
  await expect(app.id('value-mc')).toHaveValue(/^[12]\d$/);
  await app.finger.up();
  const reached = await app.id('value-mc').inputValue();
  await page.clock.runFor(1000);
  await expectRow(app, 'mc', reached);
});

test('a held stepper stops when the finger or the mouse leaves it', async ({ app, page }) => {
  const { x, y } = await app.finger.centreOf(app.id('increase-mc'));
  const pointers = [
    {
      hold: () => app.finger.down({ x, y }),
      leave: () => app.finger.moveTo({ x: x - 80, y }),
      lift: () => app.finger.up()
    },
    {
      hold: () => page.mouse.move(x, y).then(() => page.mouse.down()),
      leave: () => page.mouse.move(x - 80, y),
      lift: () => page.mouse.up()
    }
  ];
  // The clock stands still, so that a slow machine cannot count on to the maximum.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const { hold, leave, lift } of pointers) {
    const before = await app.id('value-mc').inputValue();
    await hold();
    await page.clock.runFor(800);
    await expect(app.id('value-mc')).not.toHaveValue(before);
    await leave();
    const reached = await app.id('value-mc').inputValue();
    await page.clock.runFor(1000);
    await expectRow(app, 'mc', reached);
    await lift();
    await page.clock.runFor(2000);
  }
});

for (const testID of ['slider-dbq', 'increase-dbq']) {
  test(`a scroll that starts on ${testID} changes nothing, not even for a moment`, async ({
    app
  }) => {
    const start = await app.finger.centreOf(app.id(testID));
    await app.finger.down(start);
    await expectRow(app, 'dbq', BLANK);
    await app.finger.moveTo({ x: start.x - 25, y: start.y - 150 }, 15);
    await app.finger.up();
    expect(await app.id('rows').evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(20);
    await expectRow(app, 'dbq', BLANK);
    await expect(app.text('Enter your results to see a plan')).toBeVisible();

    await app.id('slider-dbq').press('ArrowRight');
    await expectRow(app, 'dbq', 1);
  });
}

test('a touch that stops a coasting list changes nothing', async ({ app }) => {
  // A real fling is over too soon to aim at, so this sends the events of a touch that stops one.
  const { x: clientX, y: clientY } = await app.finger.centreOf(app.id('slider-dbq'));
  const touches = [{ identifier: 0, clientX, clientY }];
  const tap = async (cancelable) => {
    await app
      .id('slider-dbq')
      .dispatchEvent('pointerdown', { pointerType: 'touch', clientX, clientY });
    await app
      .id('slider-dbq')
      .dispatchEvent('touchstart', { cancelable, touches, changedTouches: touches });
    await app
      .id('slider-dbq')
      .dispatchEvent('pointerup', { pointerType: 'touch', clientX, clientY });
  };
  await tap(false);
  await expectRow(app, 'dbq', BLANK);
  await tap(true);
  await expectRow(app, 'dbq', 4);
});

test('a drag keeps its slider when the finger strays, and a mouse can drag too', async ({
  app,
  page
}) => {
  const slider = app.id('slider-mc');
  const { x, y } = await app.finger.spot(slider, 40);
  await app.finger.grab(slider);
  await app.finger.moveTo({ x, y: y + 120 });
  await app.finger.up();
  await expectRow(app, 'mc', 40);
  await expect(app.id('composite')).toHaveText('29.1%');

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move((await app.finger.spot(slider, 12)).x, y, { steps: 5 });
  await expectRow(app, 'mc', 12);
});

test('a tap on a number selects it, and typing moves the score', async ({ app, page }) => {
  await app.finger.slide(app.id('slider-mc'), 20);
  await app.id('value-mc').tap();
  await page.keyboard.type('4');
  await expect(app.id('composite')).toHaveText('2.9%');
  await page.keyboard.type('4');
  await expect(app.id('composite')).toHaveText('32%');
});

for (const slip of ['3.5', '3/7', '-2', '3 4']) {
  test(`"${slip}" stays, asks for a whole number and Save leads to it until the row is set again`, async ({
    app,
    page
  }) => {
    await app.id('increase-dbq').tap();
    await app.id('value-mc').tap();
    await page.keyboard.type(`${slip}\n`);
    await expect(app.id('value-mc')).toHaveValue(slip);
    await expect(app.text('Enter a whole number')).toBeVisible();
    await app.id('label').tap();
    await app.id('save').tap();
    await expect(app.id('value-mc')).toBeFocused();
    expect(await app.stored()).toBeNull();

    // Even to the value that it already has.
    const value = Number(await app.id('slider-mc').inputValue());
    const { x, y } = await app.finger.spot(app.id('slider-mc'), value);
    await page.touchscreen.tap(x, y);
    await expectRow(app, 'mc', value);
    await app.save();
  });
}

test('"12.5" stays as typed in a row of 7', async ({ app, page }) => {
  await app.id('value-dbq').tap();
  await page.keyboard.type('12.5\n');
  await expect(app.id('value-dbq')).toHaveValue('12.5');
});

test('every row is there in the first frame, and a slider works in it', async ({ app, page }) => {
  await app.open('/exams');
  const rowsAtFirst = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver((_, observer) => {
          const sliders = document.querySelectorAll('[type=range]');
          if (sliders.length === 0) return;
          observer.disconnect();
          sliders[0].value = 55;
          sliders[0].dispatchEvent(new Event('input'));
          resolve(sliders.length);
        }).observe(document.body, { childList: true, subtree: true });
      })
  );
  await app.tap('exam-us-history');
  expect(await rowsAtFirst).toBe(6);
  await app.expectScore('2', '40%');
});

test('a slid number outlasts a change of theme, and can be typed back to what it was', async ({
  app,
  page
}) => {
  await app.id('slider-mc').fill('7');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.id('value-mc')).toHaveCSS('color', 'rgb(240, 243, 248)');
  await expectRow(app, 'mc', 7);
  await app.id('slider-mc').fill('9');
  await app.id('value-mc').fill('7');
  await expectRow(app, 'mc', 7);
});

test("any script's digits count", async ({ app, page }) => {
  for (const digits of ['٣٤', '۳۴', '३४']) {
    await app.id('value-mc').fill(digits);
    await page.keyboard.press('Enter');
    await expectRow(app, 'mc', 34);
  }
});

test('Pinyin composed at the limit of a label leaves no Latin letters', async ({
  app,
  page,
  context
}) => {
  const devtools = await context.newCDPSession(page);
  await app.id('increase-mc').tap();
  await app.id('label').fill('字'.repeat(38));
  for (const text of ['z', 'zh', 'zho', 'zhong'])
    await devtools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length
    });
  await devtools.send('Input.insertText', { text: '中' });
  await app.save();
  expect(await app.stored()).toMatchObject([{ label: `${'字'.repeat(38)}中` }]);
});

test('an empty field counts as 0, and a paste with spaces as its number', async ({ app, page }) => {
  await app.id('value-mc').tap();
  await page.keyboard.insertText('  011 ');
  await expect(app.id('composite')).toHaveText('8%');
  await page.keyboard.press('Enter');
  await expectRow(app, 'mc', 11);
  await app.id('value-mc').fill('');
  await expect(app.id('composite')).toHaveText('0%');
  await page.keyboard.press('Enter');
  await expectRow(app, 'mc', BLANK);
});

test('a label stays plain text, and says when it is full', async ({ app }) => {
  const label = `<b>Zoë</b> ${'👩‍👩‍👧'.repeat(29)}`;
  await app.id('increase-mc').tap();
  await app.id('label').fill(`${label}👩‍👩‍👧`);
  await expect(app.text('A label holds up to 40 characters')).toBeVisible();
  await app.save();
  await expect(app.id('toast')).toContainText(`Saved 1 (0.7%) · ${label} · `);
});

test('an unsaved draft survives leaving its exam, and a saved one starts fresh', async ({
  app
}) => {
  const reopen = async () => {
    await app.goHome();
    await app.tab('Exams').tap();
    await app.id('exam-us-history').tap();
  };
  await app.id('increase-dbq').tap();
  await reopen();
  await expectRow(app, 'dbq', 1);
  await app.save();
  await reopen();
  await expectRow(app, 'dbq', BLANK);
});

test('the workings add up to the card, and give the cutoffs and their ranges', async ({ app }) => {
  await app.typeIn(38, 2, 2, 1, 4, 3);
  await expect(app.text(/^could be/)).toHaveCount(0);
  await app.button('How this is worked out').tap();
  await expect(app.text('Your results add up')).toBeInViewport({ ratio: 1 });
  for (const fact of [
    'Multiple choice adds 27.6438 of 55, worth 40% of the exam',
    'Short answer 3 adds 2.221 of 3, worth 6.7% of the exam',
    'Composite 60.53, shown as 60.5%',
    '4 from 58% could be 58% to 65%',
    '“Easier targets” lifts your weakest sections first'
  ]) {
    await expect(app.id('workings')).toContainText(fact);
  }
  await expect(app.text(/^could be/)).toHaveCount(4);
});
