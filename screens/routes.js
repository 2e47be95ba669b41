/** Every screen, by route name. Each is loaded when it is first opened, which keeps the start quick. */
export const ROUTES = {
  Home: () => require('./home/HomeScreen.js').HomeScreen,
};
