import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { Children } from 'react';

import { startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

/** WallCanvas and each component that renders it at any depth. A file has its component's name. */
function listCanvasComponents() {
  const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => [path.basename(file, '.tsx'), readFileSync(path.join('src', file), 'utf8')]);
  const componentNames = new Set(['WallCanvas']);
  for (const childName of componentNames) {
    for (const [name, source] of sources) {
      if (new RegExp(`<${childName}\\b`).test(source)) componentNames.add(name);
    }
  }
  return componentNames;
}

function listScreens({ children, screenOptions }, parentOptions = {}) {
  const options = { ...parentOptions, ...screenOptions };
  return Children.toArray(children).flatMap(({ props }) =>
    props.component
      ? { componentName: props.component.name, ...options, ...props.options }
      : listScreens(props, options),
  );
}

test('the iOS back swipe is off on every screen that has a WallCanvas', async () => {
  await startApp(await createTestDevice());
  const [navigator] = screen.UNSAFE_root.findAll(({ props }) => props.screenOptions);
  const canvasComponents = listCanvasComponents();

  const canvasScreens = listScreens(navigator.props).filter(({ componentName }) =>
    canvasComponents.has(componentName),
  );

  expect(canvasScreens.length).toBeGreaterThanOrEqual(11);
  for (const { componentName, gestureEnabled, fullScreenGestureEnabled } of canvasScreens) {
    expect([componentName, gestureEnabled, fullScreenGestureEnabled]).toEqual([
      componentName,
      false,
      false,
    ]);
  }
});
