import { defineConfig } from 'drizzle-kit';

export default defineConfig({ schema: './lib/core/db/schema', out: './drizzle', dialect: 'sqlite' });
