import { CodedError, type PlanQuote } from '@farhop/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { listAnnouncements } from '../../test/listAnnouncements';
import { renderStack } from '../../test/renderApp';
import { createTestQuote, TEST_PLAN } from '../../test/testPurchases';
import AmountFigure from '../components/plan/AmountFigure';
import PlanFooter from '../components/plan/PlanFooter';
import { cart } from '../lib/cart';

const createQuote = jest.fn();

beforeEach(() => createQuote.mockReset().mockImplementation(createTestQuote));

async function renderPlan(changes = {}) {
  const services = createFakeServices();
  services.backend.functions.createQuote = createQuote;
  await cart.update({ ...TEST_PLAN, ...changes });
  await renderStack(services, { name: 'Plan' });
  await screen.findByRole('button', { name: /Price details/ });
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Types into the data field one character at a time. */
function typeDataGb(text: string) {
  const input = screen.getByDisplayValue('10');
  for (let length = 1; length <= text.length; length += 1)
    fireEvent.changeText(input, text.slice(0, length));
}

const findQuotedTotal = (price: string) =>
  screen.findByRole('button', { name: `Total, ${price}, Price details`, busy: false });

const getCart = () => cart.useStore.getState();

describe('amounts', () => {
  it.each([
    ['Increase: Shared data', { dataGb: 100 }],
    ['Decrease: Shared data', { dataGb: 1 }],
    ['Increase: Trip length', { days: 90 }],
    ['Decrease: Trip length', { days: 1 }],
  ])('disables "%s" at %j', async (name, changes) => {
    await renderPlan(changes);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each(['101', '0', '1.5'])('rejects a typed %s and keeps the earlier amount', async (text) => {
    await renderPlan({ days: 7 });

    typeDataGb(text);

    expect(screen.getByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
    expect(getCart().dataGb).toBe(10);
  });

  it('accepts typed Arabic-Indic digits', async () => {
    await renderPlan({ days: 7 });

    typeDataGb('٢٥');

    expect(getCart().dataGb).toBe(25);
  });

  it('applies a preset', async () => {
    await renderPlan();

    fireEvent.press(screen.getByRole('radio', { name: '30' }));

    expect(getCart().days).toBe(30);
  });

  it('is adjustable with a screen reader', async () => {
    await renderPlan();

    fireEvent(screen.getByRole('adjustable', { name: 'Trip length' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getCart().days).toBe(11);
  });

  it('applies the estimate for the chosen habits', async () => {
    await renderPlan();
    pressButton('Help me choose');
    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Watching video, 60 min · about 700 MB' }),
    );

    pressButton('Choose 9 GB');

    expect(getCart().dataGb).toBe(9);
  });
});

describe('slider', () => {
  const fireSliderEvent = (eventName: string, value: number) =>
    fireEvent(
      screen.getByTestId('amount-slider', { includeHiddenElements: true }),
      eventName,
      value,
    );

  beforeEach(async () => {
    await renderPlan();
    fireSliderEvent('slidingStart', 10);
    fireSliderEvent('valueChange', 20);
  });

  it('changes only the figure and the price during a drag', () => {
    expect(screen.getByDisplayValue('20')).toBeOnTheScreen();
    expect(screen.getByText('€22')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '10' })).toBeChecked();
    expect(getCart().dataGb).toBe(10);
  });

  it('renders no element outside the figure and the price during a drag', () => {
    // An element gets a new props object each time that its owner renders.
    const listElements = (root = screen.UNSAFE_root) => root.findAll(() => true);
    const initialProps = new Set(listElements().map(({ props }) => props));
    const countRenders = (root = screen.UNSAFE_root) =>
      listElements(root).filter(({ props }) => !initialProps.has(props)).length;

    fireSliderEvent('valueChange', 21);

    const figureRenderCount = countRenders(screen.UNSAFE_getAllByType(AmountFigure)[0]);
    const priceRenderCount = countRenders(screen.UNSAFE_getByType(PlanFooter));
    expect(figureRenderCount).toBeGreaterThan(0);
    expect(priceRenderCount).toBeGreaterThan(0);
    expect(countRenders() - figureRenderCount - priceRenderCount).toBe(0);
  });

  it('stores the amount on release', () => {
    fireSliderEvent('slidingComplete', 20);

    expect(getCart().dataGb).toBe(20);
  });
});

describe('price', () => {
  // A quote is debounced, and `findBy` advances fake timers while it waits.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('replaces the preview with the quote of the server', async () => {
    createQuote.mockReturnValue(createTestQuote({ ...TEST_PLAN, dataGb: 13 }));

    await renderPlan();

    expect(await findQuotedTotal('€15')).toBeOnTheScreen();
  });

  it('requests one quote for a burst of changes', async () => {
    await renderPlan();
    await findQuotedTotal('€12');
    createQuote.mockClear();

    for (let pressCount = 0; pressCount < 3; pressCount += 1) pressButton('Increase: Shared data');

    await findQuotedTotal('€15');
    expect(createQuote.mock.calls).toEqual([[{ ...TEST_PLAN, dataGb: 13 }]]);
  });

  it('ignores a late quote for an earlier amount', async () => {
    let resolveFirstQuote = (_quote: PlanQuote) => {};
    const firstQuote = new Promise((resolve) => (resolveFirstQuote = resolve));
    createQuote.mockReturnValueOnce(firstQuote);
    await renderPlan();
    await waitFor(() => expect(createQuote).toHaveBeenCalled());
    pressButton('Increase: Shared data');
    await findQuotedTotal('€13');

    await act(() => {
      resolveFirstQuote(createTestQuote());
      return firstQuote;
    });

    expect(await findQuotedTotal('€13')).toBeOnTheScreen();
  });

  it('shows the breakdown', async () => {
    await renderPlan();

    pressButton(/Price details/);

    expect(screen.getByText('10 GB × €1.00')).toBeOnTheScreen();
    expect(screen.getByText('10 days × €0.20')).toBeOnTheScreen();
  });

  it('quotes again on a retry after a failure', async () => {
    createQuote.mockRejectedValueOnce(new CodedError('rateLimited', 'too many requests'));
    await renderPlan();
    await screen.findByText('Too many attempts. Wait a few minutes and try again.');

    pressButton('Try again');

    expect(await findQuotedTotal('€12')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    await renderPlan();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Connect to get a price' })).toBeDisabled();
  });
});

it('announces a total once, although the Shop below also shows it', async () => {
  const services = createFakeServices();
  services.backend.functions.createQuote = createQuote;
  await cart.update(TEST_PLAN);
  await renderStack(services, { name: 'Shop' }, { name: 'Plan' });

  await findQuotedTotal('€12');

  expect(listAnnouncements().filter((text) => text.includes('€12'))).toHaveLength(1);
});

it('continues to Checkout', async () => {
  await renderPlan();

  pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Pay €12.00' })).toBeOnTheScreen();
});
