package harness

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math/rand/v2"
)

const (
	photoQuality   = 70
	noiseAmplitude = 28
)

// GeneratePhoto returns a JPEG of a gradient with noise, which compresses about as a photograph does.
func GeneratePhoto(width, height int) []byte {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			noise := rand.N(noiseAmplitude)
			canvas.SetRGBA(x, y, color.RGBA{
				R: uint8(200*x/width + noise), G: uint8(200*y/height + noise), B: uint8(100 + noise), A: 255,
			})
		}
	}
	var encoded bytes.Buffer
	mustSucceed(jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: photoQuality}))
	return encoded.Bytes()
}
