package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"snagline/dev/fakepush"
	"snagline/internal/server"
)

// newDevHandler adds what the browser preview needs to the API: CORS and the recorded pushes.
func newDevHandler(replica *server.Server, pushSender *fakepush.Sender) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", "Cache-Control", "If-None-Match", "Range")
	corsConfig.AddExposeHeaders("ETag", "Retry-After", "Content-Disposition", "Content-Range")
	router := gin.New()
	router.Use(cors.New(corsConfig))
	router.GET("/dev/pushes", fakepush.NewListHandler(pushSender, replica.Services.Accounts))
	router.NoRoute(gin.WrapH(replica.Handler))
	return router
}
