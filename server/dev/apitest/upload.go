package apitest

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildUploadRequest returns the device's upload of files to the place with id PlaceID.
func (c Client) BuildUploadRequest(tb testing.TB, kind string, files ...[]byte) *http.Request {
	tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, file := range files {
		part, err := form.CreateFormFile("photo", "photo.jpg")
		require.NoError(tb, err)
		_, err = part.Write(file)
		require.NoError(tb, err)
	}
	require.NoError(tb, form.WriteField("kind", kind))
	require.NoError(tb, form.Close())

	request := c.BuildRequest(tb, http.MethodPost, "/places/"+PlaceID+"/diner-photos", nil)
	request.Header.Set("Content-Type", form.FormDataContentType())
	request.Body = io.NopCloser(&body)
	return request
}
