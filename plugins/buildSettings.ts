export interface BuildSettings {
  buildNumber: number;
  appleTeamId?: string;
  mapTileUrl?: string;
  mapTileAttribution?: string;
}

function isTileUrlTemplate(url: string): boolean {
  return url.startsWith('https://') && ['{z}', '{x}', '{y}'].every((token) => url.includes(token));
}

/** Reads the variables that docs/release.md lists. An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const buildNumber = Number(environment.BUILD_NUMBER || 1);
  const appleTeamId = environment.APPLE_TEAM_ID || undefined;
  const mapTileUrl = environment.MAP_TILE_URL || undefined;
  const mapTileAttribution = environment.MAP_TILE_ATTRIBUTION || undefined;

  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(
      `Invalid BUILD_NUMBER: expected a positive integer, received ${environment.BUILD_NUMBER}`,
    );
  }
  // The URL can hold an API key, so the message omits it.
  if (mapTileUrl && !isTileUrlTemplate(mapTileUrl)) {
    throw new Error('Invalid MAP_TILE_URL: expected an https URL that contains {z}, {x} and {y}');
  }
  if (mapTileUrl && !mapTileAttribution) {
    throw new Error('MAP_TILE_ATTRIBUTION is required when MAP_TILE_URL is set');
  }
  return { buildNumber, appleTeamId, mapTileUrl, mapTileAttribution };
}
