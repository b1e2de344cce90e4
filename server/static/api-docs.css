/* Fits Swagger UI's dark theme to the public pages. Its own selectors are more specific, hence !important. */

body {
  max-width: 1100px;
  overflow-wrap: normal;
}
html,
.swagger-ui,
.swagger-ui .scheme-container {
  background: var(--background) !important;
  box-shadow: none !important;
}
.swagger-ui :not(code, code *, pre, pre *, textarea, .opblock-summary-path, .opblock-summary-path *) {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
}
.swagger-ui .wrapper,
.swagger-ui .scheme-container {
  padding: 0;
}
.swagger-ui .info {
  margin: 16px 0;
}
