/**
 * Makes a screen's `goBack` close that screen. By default it closes the top screen, which is another
 * one after a double tap, or when a request finishes after its screen was closed or covered.
 */
export function createRouterOverrides(router) {
  return {
    getStateForAction(state, action, options) {
      // The action of Android's back button has no `source`.
      if (action.type !== 'GO_BACK' || !action.source) {
        return router.getStateForAction(state, action, options);
      }
      return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
    },
  };
}
