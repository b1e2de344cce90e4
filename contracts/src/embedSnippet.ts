/** Returns the HTML that a store pastes into its checkout to open the map of the server at `serverUrl`. */
export function getEmbedSnippet(serverUrl: string): string {
  return [
    `<script src="${serverUrl.replace(/\/$/, '')}/embed.js" async></script>`,
    '<button type="button" data-cornerpost-open>Choose a pickup point</button>',
    '<input type="hidden" name="pointId" data-cornerpost-field="id">',
    '<p data-cornerpost-field="name"></p>',
  ].join('\n');
}
