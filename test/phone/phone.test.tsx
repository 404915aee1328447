// Runs as iOS and as Android, with compiled styles. Console output fails a test, as everywhere.
import {NativeStackView} from '@react-navigation/native-stack';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';
import {RootStack} from '../../src/navigation/RootStack';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';
import {createTestServices} from '../createTestServices';
import {renderApp, type RenderAppOptions} from '../renderApp';
import {flushDeferredUpdates, pressButton} from '../userActions';
import {listDefects} from './listDefects';
import {compileStylesheet, listClassNames} from './nativeStyles';
import {type GroupName, SCENARIOS} from './scenarios';
import {SCREEN_PARAMS} from './screenParams';

// One test opens dozens of screens.
jest.setTimeout(420_000);

const SCHEME_COLORS = {light: LIGHT_COLORS, dark: DARK_COLORS};
type Scheme = keyof typeof SCHEME_COLORS;

const stylesheet = compileStylesheet();
injectData(stylesheet);

async function renderPhone(scheme: Scheme, options: RenderAppOptions) {
  const services = createTestServices();
  await services.storage.setItem('appearance', scheme);
  return renderApp({...options, services});
}

/** Lists a group's screens as navigation targets, with one target for each tab of a navigator. */
function listTargets(groupName: GroupName): {name: string; params?: {screen?: string}}[] {
  return Object.entries(RootStack.config.groups[groupName].screens).flatMap(([name, config]) =>
    'config' in config
      ? Object.keys(config.config.screens).map(tab => ({name, params: {screen: tab}}))
      : {name, params: Reflect.get(SCREEN_PARAMS, name)},
  );
}

/** Opens a screen as the only one in the stack, and waits until it has loaded. */
async function openScreen(target: {name: string; params?: object}) {
  const {navigation} = screen.UNSAFE_getByType(NativeStackView).props;
  act(() => navigation.reset({routes: [target]}));
  await flushDeferredUpdates();
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  expect(navigation.getState().routes).toMatchObject([{name: target.name}]);
}

describe('class names', () => {
  const classNames = listClassNames(stylesheet);

  function filterClassNames(isMatch: (ruleSet: any) => unknown) {
    return classNames.filter(name => isMatch(stylesheet.rules?.[name]));
  }

  it('are found in props, constants and clsx calls', () => {
    expect(classNames).toEqual(expect.arrayContaining(['bg-page', 'text-on-primary', 'border-t']));
  });

  it('all compile to a native style', () => {
    expect(filterClassNames(ruleSet => !ruleSet?.n?.[0]?.d?.length || ruleSet.warnings)).toEqual(
      [],
    );
  });

  // NativeWind remounts a view, and loses its state, when such a class is added to it later.
  it('define no variable, animation or container', () => {
    expect(
      filterClassNames(ruleSet => ruleSet?.variables || ruleSet?.animation || ruleSet?.container),
    ).toEqual([]);
  });
});

describe.each(['light', 'dark'] as const)('in the %s scheme', scheme => {
  const cases = (Object.keys(RootStack.config.groups) as GroupName[]).flatMap(groupName =>
    Object.entries(SCENARIOS[groupName]).map(([user, options]) => ({groupName, user, options})),
  );

  it.each(cases)('renders the $groupName screens for $user', async ({groupName, options}) => {
    const {api} = await renderPhone(scheme, options);
    const defects: string[] = [];

    for (const target of listTargets(groupName)) {
      await openScreen(target);
      const screenName = target.params?.screen ?? target.name;
      defects.push(
        ...listDefects(screen.UNSAFE_root, SCHEME_COLORS[scheme]).map(
          defect => `${screenName}: ${defect}`,
        ),
      );
    }

    expect([...new Set(defects)]).toEqual([]);
    // A request without a route would leave its screen in the offline state.
    expect(api.requests.map(({route}) => route).filter(route => !api.routes[route])).toEqual([]);
  });
});

describe('a sheet', () => {
  async function openSignOutSheet() {
    await renderPhone('light', {});
    await openScreen({name: 'Settings'});
    await pressButton('Sign out');
    await screen.findByRole('button', {name: 'Cancel'});
  }

  it('renders without defects', async () => {
    await openSignOutSheet();

    expect(listDefects(screen.UNSAFE_root, LIGHT_COLORS)).toEqual([]);
  });

  if (Platform.OS === 'android') {
    it('hides the screen behind it from TalkBack', async () => {
      await openSignOutSheet();

      expect(screen.queryByRole('heading', {name: 'Settings'})).toBeNull();
    });

    it('returns the screen to TalkBack when it closes', async () => {
      await openSignOutSheet();

      await pressButton('Cancel');

      expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
    });
  }
});
