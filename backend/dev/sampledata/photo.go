package sampledata

import (
	"cmp"
	"image"
	"image/color"
	"image/draw"
	"math"
)

const (
	// Scenes use coordinates from (0, 0) to (sceneWidth, sceneHeight).
	sceneWidth    = 100
	sceneHeight   = 75
	pixelsPerUnit = 8
	defaultBlur   = 0.25
)

// scene is a picture made of shapes, which are drawn in order.
type scene []shape

// shape is a rectangle or a polyline, grown by Radius. A polyline of one point is a circle.
type shape struct {
	// Box holds the left, top, right and bottom edges.
	Box    *[4]float64
	Line   [][2]float64
	Radius float64
	// Color is 0xRRGGBB.
	Color   uint32
	Opacity float64
	// Blur is the width of the edge over which the shape fades out.
	Blur float64
}

func drawScene(shapes scene) image.Image {
	bounds := image.Rect(0, 0, sceneWidth*pixelsPerUnit, sceneHeight*pixelsPerUnit)
	canvas := image.NewRGBA(bounds)
	for _, shape := range shapes {
		fill := color.RGBA{R: uint8(shape.Color >> 16), G: uint8(shape.Color >> 8), B: uint8(shape.Color), A: math.MaxUint8}
		mask := shape.buildMask(shape.measureBounds().Intersect(bounds))
		draw.DrawMask(canvas, mask.Rect, image.NewUniform(fill), image.Point{}, mask, mask.Rect.Min, draw.Over)
	}
	return canvas
}

// measureBounds returns a rectangle, in pixels, outside which the shape is transparent.
func (s shape) measureBounds() image.Rectangle {
	points := s.Line
	if s.Box != nil {
		points = [][2]float64{{s.Box[0], s.Box[1]}, {s.Box[2], s.Box[3]}}
	}
	var bounds image.Rectangle
	for _, point := range points {
		x, y := int(point[0]*pixelsPerUnit), int(point[1]*pixelsPerUnit)
		bounds = bounds.Union(image.Rect(x-1, y-1, x+1, y+1))
	}
	return bounds.Inset(-int(math.Ceil((s.Radius + cmp.Or(s.Blur, defaultBlur)) * pixelsPerUnit)))
}

func (s shape) buildMask(bounds image.Rectangle) *image.Alpha {
	mask := image.NewAlpha(bounds)
	blur, opacity := cmp.Or(s.Blur, defaultBlur), cmp.Or(s.Opacity, 1)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			distance := s.measureDistance(float64(x)/pixelsPerUnit, float64(y)/pixelsPerUnit) - s.Radius
			coverage := clampToUnit(1 - distance/blur)
			mask.Pix[mask.PixOffset(x, y)] = uint8(coverage * coverage * (3 - 2*coverage) * opacity * math.MaxUint8)
		}
	}
	return mask
}

func (s shape) measureDistance(x, y float64) float64 {
	if s.Box != nil {
		deltaX, deltaY := max(s.Box[0]-x, x-s.Box[2], 0), max(s.Box[1]-y, y-s.Box[3], 0)
		return math.Sqrt(deltaX*deltaX + deltaY*deltaY)
	}
	squaredDistance := math.Inf(1)
	start := s.Line[0]
	for _, end := range s.Line {
		squaredDistance = min(squaredDistance, measureSquaredDistance(x, y, start, end))
		start = end
	}
	return math.Sqrt(squaredDistance)
}

// measureSquaredDistance returns the squared distance from (x, y) to a line segment.
func measureSquaredDistance(x, y float64, start, end [2]float64) float64 {
	segmentX, segmentY := end[0]-start[0], end[1]-start[1]
	deltaX, deltaY := x-start[0], y-start[1]
	if start != end {
		fraction := clampToUnit((deltaX*segmentX + deltaY*segmentY) / (segmentX*segmentX + segmentY*segmentY))
		deltaX, deltaY = deltaX-fraction*segmentX, deltaY-fraction*segmentY
	}
	return deltaX*deltaX + deltaY*deltaY
}

func clampToUnit(value float64) float64 {
	return min(max(value, 0), 1)
}
