document.documentElement.classList.add('dark-mode');

SwaggerUIBundle({
  url: '/openapi.json',
  dom_id: '#api-docs',
  deepLinking: true,
  defaultModelsExpandDepth: 0,
  // The default sends the document's address to validator.swagger.io.
  validatorUrl: null,
});
