import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { BackHandler, Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { nativeWebView } from './nativeWebView';

jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    injectJavaScript = jest.fn();
    goBack = jest.fn();
    reload = jest.fn();
    render = () => null;
  },
}));

const PAGE_URL = 'https://careers.halden.example/jobs/1';

function renderWebView(overrides = {}) {
  const props = {
    ref: createRef(),
    url: PAGE_URL,
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<nativeWebView.View {...props} />);
  return { ...props, view: screen.UNSAFE_getByType(WebView).instance };
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
});

test.each([
  [{ url: PAGE_URL, navigationType: 'formsubmit' }, true],
  [{ url: 'about:srcdoc', isTopFrame: false }, true],
  [{ url: 'data:text/html,form', isTopFrame: true }, false],
  [{ url: 'file:///form.html' }, false],
  [{ url: 'intent://open#Intent;end' }, false],
  [{ url: 'tel:5550100', navigationType: 'other' }, false],
])('the request %j loads: %s, and opens no other app', (request, expected) => {
  const { view } = renderWebView();

  expect(view.props.onShouldStartLoadWithRequest(request)).toBe(expected);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a tapped e-mail link opens the mail app', () => {
  const { view } = renderWebView();

  view.props.onShouldStartLoadWithRequest({
    url: 'mailto:jobs@halden.example',
    navigationType: 'click',
  });

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:jobs@halden.example');
});

test('reloading the result of a submission does not post the form again', () => {
  const { view } = renderWebView();

  const shouldLoad = view.props.onShouldStartLoadWithRequest({
    url: PAGE_URL,
    navigationType: 'formresubmit',
  });

  expect(shouldLoad).toBe(false);
  expect(view.injectJavaScript).toHaveBeenCalledWith(
    `location.replace("${PAGE_URL}"); true;`,
  );
});

test('a link to a new window loads in the same view', () => {
  const { view } = renderWebView();

  view.props.onOpenWindow({ nativeEvent: { targetUrl: PAGE_URL } });

  expect(view.injectJavaScript).toHaveBeenCalledWith(
    `location.assign("${PAGE_URL}"); true;`,
  );
});

test('a link to a new window leaves a form in place', () => {
  const { view } = renderWebView({ opensWindowsExternally: true });

  view.props.onOpenWindow({ nativeEvent: { targetUrl: PAGE_URL } });

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
  expect(view.injectJavaScript).not.toHaveBeenCalled();
});

test('iOS reloads the same view after its content process ended', () => {
  const { view, ref, onLoadError } = renderWebView();

  view.props.onContentProcessDidTerminate();
  ref.current.reloadPage();

  expect(onLoadError).toHaveBeenCalled();
  expect(view.reload).toHaveBeenCalled();
});

test('Android gets a new view after its render process ended', () => {
  const { view, ref, onLoadError } = renderWebView();

  view.props.onRenderProcessGone();
  act(() => ref.current.reloadPage());

  expect(onLoadError).toHaveBeenCalled();
  expect(screen.UNSAFE_getByType(WebView).instance).not.toBe(view);
});

test('the back button goes to the previous page while there is one', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { view } = renderWebView({ handlesBackButton: true });
  const [, pressBackButton] = addListener.mock.lastCall;

  expect(pressBackButton()).toBe(true);
  expect(view.goBack).toHaveBeenCalled();
});
