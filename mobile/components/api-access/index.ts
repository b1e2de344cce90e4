export { ApiKeysCard } from './ApiKeysCard';
export { EmbedMapCard } from './EmbedMapCard';
export { StorePluginCard } from './StorePluginCard';
export { WebhooksCard } from './WebhooksCard';
