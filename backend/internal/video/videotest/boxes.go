// Package videotest builds MP4 and MOV fixtures. They have valid headers and no decodable frames.
package videotest

import (
	"encoding/binary"
	"slices"
	"time"
)

// Location is the value of the location tag in the result of BuildMP4.
const Location = "+51.5007-000.1246/"

// BuildBox returns a box with the concatenation of payloads.
func BuildBox(boxType string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(boxType), payload)
}

// BuildFileType returns an ftyp box.
func BuildFileType(majorBrand string) []byte {
	return BuildBox("ftyp", []byte(majorBrand), make([]byte, 4), []byte(majorBrand))
}

// BuildMovieHeader returns an mvhd box with a timescale of one millisecond.
func BuildMovieHeader(duration time.Duration) []byte {
	payload := make([]byte, 100)
	binary.BigEndian.PutUint32(payload[12:], 1000)
	binary.BigEndian.PutUint32(payload[16:], uint32(duration.Milliseconds()))
	return BuildBox("mvhd", payload)
}

// BuildTrack returns a trak box with a handler type, such as "vide", and further children.
func BuildTrack(handlerType string, children ...[]byte) []byte {
	handler := BuildBox("hdlr", make([]byte, 8), []byte(handlerType), make([]byte, 13))
	return BuildBox("trak", BuildBox("mdia", handler), slices.Concat(children...))
}

// BuildMP4 returns a file with one video track, a location tag, and frames as its media data.
func BuildMP4(duration time.Duration, frames []byte) []byte {
	userData := BuildBox("udta", BuildBox("\xa9xyz", []byte(Location)))
	movie := BuildBox("moov", BuildMovieHeader(duration), BuildTrack("vide"), userData)
	return slices.Concat(BuildFileType("isom"), BuildBox("mdat", frames), movie)
}
