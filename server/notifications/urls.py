from django.urls import path

from notifications.views import DeviceTokenView

urlpatterns = [path("me/device-token", DeviceTokenView.as_view())]
