import appConfig from '../../app.json';

/** The props of a widget's root element and of all its descendants, in document order. */
export function listElementProps(element) {
  if (!element?.props) return [];
  return [element.props, ...[element.props.children].flat(2).flatMap(listElementProps)];
}

/** The options of the config plugin `pluginName` in app.json. */
export function getPluginOptions(pluginName) {
  return appConfig.expo.plugins.find((plugin) => plugin[0] === pluginName)[1];
}
