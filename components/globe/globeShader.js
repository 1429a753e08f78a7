/**
 * SkSL that ray-traces a lit spheroid and its rings. Its coordinates are equatorial radii from the
 * planet's center, with y up. Vectors are in the planet's frame, whose y axis is the north pole.
 */
export const GLOBE_SHADER_SOURCE = `
uniform shader surfaceTexture; // Equirectangular, over the unit square.
uniform shader ringTexture;    // From the inner edge at x = 0 to the outer edge at x = 1.
uniform float3x3 viewToPlanet;
uniform float polarRadius;
uniform float2 ringRadii;      // Inner and outer; zero for a planet without rings.
uniform float pixelSize;

const float PI = 3.14159265;
const float3 TO_LIGHT_IN_VIEW = normalize(float3(-0.55, 0.1, 0.83));
const float AMBIENT_LIGHT = 0.07;
// Lambert's law on gamma-encoded colours gives 0.45. A larger exponent softens the terminator.
const float DIFFUSE_EXPONENT = 0.7;
const float BACKLIT_RING_LIGHT = 0.45;
const int RING_SAMPLE_COUNT = 4;
// Minimum abs(direction.y). It prevents a division by 0 for a ray parallel to the ring plane.
const float MIN_RAY_SLOPE = 0.001;

// Divides y by polarRadius, which maps the spheroid to the unit sphere.
float3 toSphereSpace(float3 vector) {
  return float3(vector.x, vector.y / polarRadius, vector.z);
}

// Returns the point of a line that is closest to the planet's center, in sphere space.
float3 findClosestPoint(float3 origin, float3 direction) {
  float3 sphereOrigin = toSphereSpace(origin);
  float3 sphereDirection = normalize(toSphereSpace(direction));
  return sphereOrigin - sphereDirection * dot(sphereOrigin, sphereDirection);
}

// Returns the signed distance along a ray to the ring plane.
float findRingPlaneDistance(float3 origin, float3 direction) {
  return -origin.y / (abs(direction.y) < MIN_RAY_SLOPE ? MIN_RAY_SLOPE : direction.y);
}

// Returns the premultiplied colour at a point of the ring plane.
float4 sampleRings(float3 point) {
  float radius = length(point);
  if (radius <= ringRadii.x || radius >= ringRadii.y) return float4(0);
  return ringTexture.eval(float2((radius - ringRadii.x) / (ringRadii.y - ringRadii.x), 0.5));
}

float4 shadePlanet(float3 origin, float3 toViewer, float3 toLight) {
  float3 closestPoint = findClosestPoint(origin, toViewer);
  float centerDistance = length(closestPoint);
  float coverage = saturate((1 - centerDistance) / pixelSize + 0.5);
  if (coverage == 0) return float4(0);

  float halfChord = sqrt(max(1 - centerDistance * centerDistance, 0));
  float3 spherePoint = closestPoint + normalize(toSphereSpace(toViewer)) * halfChord;
  float longitude = atan(spherePoint.x, spherePoint.z);
  float latitude = atan(spherePoint.y, length(spherePoint.xz));
  float3 color = surfaceTexture.eval(float2(0.5 + longitude / (2 * PI), 0.5 - latitude / PI)).rgb;

  float3 point = spherePoint * float3(1, polarRadius, 1);
  float3 normal = normalize(toSphereSpace(spherePoint));
  float incidence = saturate(dot(normal, toLight));
  float light = pow(incidence, DIFFUSE_EXPONENT) * smoothstep(-0.1, 0.2, incidence);
  float ringDistance = findRingPlaneDistance(point, toLight);
  if (ringDistance > 0) light *= 1 - sampleRings(point + toLight * ringDistance).a;
  return float4(color * mix(AMBIENT_LIGHT, 1, light), 1) * coverage;
}

float4 shadeRings(float3 point, float3 toViewer, float3 toLight) {
  float light = toViewer.y * toLight.y > 0 ? 1 : BACKLIT_RING_LIGHT;
  bool isBeyondPlanet = dot(point, toLight) < 0;
  if (isBeyondPlanet) light *= smoothstep(0.985, 1.015, length(findClosestPoint(point, toLight)));
  float4 color = sampleRings(point);
  return float4(color.rgb * mix(AMBIENT_LIGHT, 1, light), color.a);
}

// Composites the rings over the planet where depth > 0, and under it elsewhere.
float4 compositeRings(float4 planet, float3 origin, float3 toViewer, float3 toLight) {
  float depth = findRingPlaneDistance(origin, toViewer);
  float4 rings = shadeRings(origin + toViewer * depth, toViewer, toLight);
  return depth > 0 ? rings + planet * (1 - rings.a) : planet + rings * (1 - planet.a);
}

half4 main(float2 position) {
  float3 origin = viewToPlanet * float3(position, 0);
  float3 toViewer = viewToPlanet[2];
  float3 toLight = viewToPlanet * TO_LIGHT_IN_VIEW;
  float4 planet = shadePlanet(origin, toViewer, toLight);
  if (length(position) >= ringRadii.y) return half4(planet);

  // Foreshortening puts many ring texels in one pixel, so the rings are supersampled vertically.
  float4 colorSum = float4(0);
  for (int index = 0; index < RING_SAMPLE_COUNT; index++) {
    float offset = ((float(index) + 0.5) / float(RING_SAMPLE_COUNT) - 0.5) * pixelSize;
    colorSum += compositeRings(planet, origin + viewToPlanet[1] * offset, toViewer, toLight);
  }
  return half4(colorSum / float(RING_SAMPLE_COUNT));
}
`;
