from django.urls import path

from schedule import views

urlpatterns = [
    path("services/<uuid:service_id>", views.ServiceView.as_view()),
    path("services/<uuid:service_id>/publish", views.PublishServiceView.as_view()),
    path("services/<uuid:service_id>/cancel", views.CancelServiceView.as_view()),
    path("services/<uuid:service_id>/rsvp", views.RsvpView.as_view()),
]
