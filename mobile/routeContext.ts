// Fast Refresh re-evaluates the module that calls require.context, so the call has a module of its own.
export const routeContext = require.context('./app', true, /\.tsx$/);
