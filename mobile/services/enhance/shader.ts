import type { Levels } from "./levels";
import type { Size } from "./size";
import type { Surface } from "./types";

// A texture's first row is the photo's top, and a saved picture's top is at y = 1.
const VERTEX = `
attribute vec2 corner;
varying vec2 place;
void main() {
  place = vec2(0.5, -0.5) * corner + 0.5;
  gl_Position = vec4(corner, 0.0, 1.0);
}`;

const FRAGMENT = `
precision highp float;
uniform sampler2D photo;
uniform vec2 pixel;
uniform float sharpen, grain, black, gain, lift;
varying vec2 place;

const vec3 LUMA = vec3(0.299, 0.587, 0.114);
const float MAX_HALO = 0.06;
const float MAX_TINT_GAIN = 2.5;
const float TINY = 0.0001;

float toneAt(float x, float y) {
  return dot(texture2D(photo, place + vec2(x, y) * pixel).rgb, LUMA);
}

void main() {
  vec3 color = texture2D(photo, place).rgb;
  float before = dot(color, LUMA);

  // Each read falls between four pixels, so these four make a 3 by 3 blur.
  float blurred =
    (toneAt(-0.5, -0.5) + toneAt(0.5, -0.5) + toneAt(-0.5, 0.5) + toneAt(0.5, 0.5)) / 4.0;
  float detail = before - blurred;
  float tone = before + sharpen * sign(detail) * clamp(abs(detail) - grain, 0.0, MAX_HALO);

  tone = clamp((tone - black) * gain, 0.0, 1.0);
  tone = tone * lift / (1.0 + tone * (lift - 1.0));

  // The hue stays because all three channels grow alike, and stop before one of them clips.
  vec3 tint = color - before;
  float room = min(
    (1.0 - tone) / max(max(tint.r, tint.g), max(tint.b, TINY)),
    tone / max(max(-tint.r, -tint.g), max(-tint.b, TINY)));
  float wanted = clamp(tone / max(before, TINY), sqrt(gain), MAX_TINT_GAIN);
  gl_FragColor = vec4(tone + tint * min(wanted, room), 1.0);
}`;

/** One triangle that covers the whole picture. */
const CORNERS = [-1, -1, 3, -1, -1, 3];

function linkProgram(gl: WebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [kind, source] of [
    [gl.VERTEX_SHADER, VERTEX],
    [gl.FRAGMENT_SHADER, FRAGMENT],
  ] as const) {
    const shader = gl.createShader(kind);
    if (!shader) throw new Error("The graphics context was lost.");
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.bindAttribLocation(program, 0, "corner");
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`The shader was refused: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

function uploadPhoto({ gl, photo }: Surface): void {
  gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, photo);
}

/** Gives a function that draws the surface's photo with the given levels, at the given size. */
export function createPainter(surface: Surface): (levels: Levels, size: Size) => void {
  const { gl, size } = surface;
  const program = linkProgram(gl);
  gl.useProgram(program);
  gl.uniform2f(gl.getUniformLocation(program, "pixel"), 1 / size.width, 1 / size.height);
  uploadPhoto(surface);

  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(CORNERS), gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);

  return (levels, { width, height }) => {
    for (const name of Object.keys(levels) as (keyof Levels)[]) {
      gl.uniform1f(gl.getUniformLocation(program, name), levels[name]);
    }
    gl.viewport(0, 0, width, height);
    gl.drawArrays(gl.TRIANGLES, 0, 3);
    const error = gl.getError();
    if (error !== gl.NO_ERROR) throw new Error(`Drawing failed with GL error ${error}.`);
  };
}
